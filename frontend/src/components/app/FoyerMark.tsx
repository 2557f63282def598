import Svg, { Path, Rect } from 'react-native-svg';

import { FOYER_COLOR } from '../../theme';

/** An arched doorway with its door ajar, as in assets/icon.svg. */
export function FoyerMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={FOYER_COLOR} />
      <Path d="M29 76V45a21 21 0 0 1 42 0v31z" fill="#F7F6F2" />
      <Path d="M35 76V45a15 15 0 0 1 20-14.1V70z" fill="#12161C" />
    </Svg>
  );
}
