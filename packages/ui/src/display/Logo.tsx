import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { Row } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { palettes } from '../theme/tokens';

/** The letter Л sheltering a coin, beside the name. */
export function Logo({ size = 36 }: { size?: number }): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Row gap={12}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={palettes.light.hero} />
        <Path
          d="M23 71 48 23 73 71"
          fill="none"
          stroke={palettes.light.onPrimary}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={48} cy={65} r={10} fill={palettes.dark.primary} />
      </Svg>
      <Text weight="bold" allowFontScaling={false} style={{ fontSize: size * 0.6, lineHeight: size }}>
        {t('brand')}
      </Text>
    </Row>
  );
}
