import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';

export function AddDogButton(): ReactNode {
  const navigation = useNavigation();
  return <Button label="Add a dog" onPress={() => navigation.navigate('DogForm')} />;
}
