import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { FontCharacter } from './FontCharacter';
import { createSquare, getSquareBounds, scaleSquare } from '../../domain/geometry';

const SEAL_SIZE = 76;

interface SealStampProps {
  centerX: number;
  centerY: number;
  color: string;
  textColor: string;
}

/** The app's logo as a seal impression. */
export function SealStamp({ centerX, centerY, color, textColor }: SealStampProps): ReactElement {
  const square = createSquare(centerX, centerY, SEAL_SIZE);
  return (
    <G>
      <Rect {...getSquareBounds(square)} rx={12} fill={color} />
      <FontCharacter character="姓" square={scaleSquare(square, 0.88)} color={textColor} />
    </G>
  );
}
