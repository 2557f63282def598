import { isShiftInProgress } from './days';

test.each([
  ['is in progress after clocking in', ['slot1'], [], true],
  ['is not in progress during a break', ['slot1', 'slot2'], [], false],
  ['is not in progress once its last punch counts as missing', ['slot1'], ['unpaired'], false],
  ['is not in progress without a punch', [], [], false],
])('a shift %s', (_, kinds, flags, expected) => {
  const punches = kinds.map((kind) => ({ kind }));

  expect(isShiftInProgress({ flags }, punches)).toBe(expected);
});
