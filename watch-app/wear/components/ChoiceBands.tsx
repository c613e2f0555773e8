// A line of text and two actions, in the middle and bottom bands.

import type { ReactElement } from 'react';
import { Band } from './Band';
import { BandButton, type BandButtonProps } from './BandButton';
import { StatusLine } from './StatusLine';

export interface ChoiceBandsProps {
  text: string | null;
  primary: Pick<BandButtonProps, 'title' | 'fill' | 'onPress'>;
  secondary: Pick<BandButtonProps, 'title' | 'onPress'>;
}

export function ChoiceBands({ text, primary, secondary }: ChoiceBandsProps): ReactElement {
  return (
    <>
      <StatusLine text={text} />
      <Band position="middle">
        <BandButton titleSize="title" {...primary} />
      </Band>
      <Band position="bottom">
        <BandButton placement="bottom" {...secondary} />
      </Band>
    </>
  );
}
