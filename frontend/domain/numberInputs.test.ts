import {
  courseFaultsInput,
  lengthInput,
  placingInput,
  refusalsInput,
  sctInput,
  timeInput,
} from './numberInputs';

const INPUTS = { courseFaultsInput, lengthInput, placingInput, refusalsInput, sctInput, timeInput };

test.each(['42.5', '42,50', ' 42.50 ', '42.5s', '42.5 secs', '0:42.50', '42.500000000001'])(
  'reads %j as 42.5 seconds',
  (text) => {
    expect(timeInput.parse(text)).toBe(42.5);
  },
);

test.each(['2', '2nd', '2 (T)', '2(R)', '=2', '2nd place'])('reads %j as second place', (text) => {
  expect(placingInput.parse(text)).toBe(2);
});

test('reads blank text as null', () => {
  expect(timeInput.parse('  ')).toBeNull();
});

test.each([
  ['timeInput', ['0', '999.99'], ['-1', '1000', '999.995', '1e2', '4.2.5', 'fast']],
  ['sctInput', ['1', '300'], ['0', '0.99', '300.01']],
  ['lengthInput', ['1', '999', '180m'], ['0', '1000', '1,200']],
  ['placingInput', ['1', '999'], ['0', '1000', '1.5', '1,000']],
  ['courseFaultsInput', ['0', '200'], ['7', '205', '-5']],
  ['refusalsInput', ['0', '20'], ['21', '1.5']],
])('%s accepts only values within its bounds', (name, validTexts, invalidTexts) => {
  const acceptedTexts = [...validTexts, ...invalidTexts].filter(
    (text) => INPUTS[name].safeParse(text).success,
  );
  expect(acceptedTexts).toEqual(validTexts);
});
