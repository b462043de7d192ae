import { useColors } from '@tabimikan/ui';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const SKY_HEIGHT = 154;
const HILLTOP_HEIGHT = 28;
const CLOUD_ASPECT_RATIO = 2;

/** The sky, clouds and hilltop at the top of a parent whose background is the hill colour. */
export function Landscape(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.landscape}>
      <LinearGradient colors={colors.skyGradient} style={StyleSheet.absoluteFill} />
      <View style={styles.leftCloud}>
        <Cloud width={66} />
      </View>
      <View style={styles.rightCloud}>
        <Cloud width={50} />
      </View>
      <View style={styles.hilltop}>
        <Svg width="100%" height={HILLTOP_HEIGHT} viewBox="0 0 100 10" preserveAspectRatio="none">
          <Path d="M0 9 Q50 -9 100 9 V10 H0 Z" fill={colors.hill} />
        </Svg>
      </View>
    </View>
  );
}

function Cloud({ width }: { width: number }): ReactElement {
  const { cloud } = useColors();
  return (
    <Svg width={width} height={width / CLOUD_ASPECT_RATIO} viewBox="0 0 64 32" fill={cloud}>
      <Rect y={14} width={64} height={18} rx={9} />
      <Circle cx={25} cy={14} r={13} />
      <Circle cx={42} cy={16} r={10} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  landscape: { height: SKY_HEIGHT, left: 0, position: 'absolute', right: 0, top: 0 },
  leftCloud: { left: '6%', position: 'absolute', top: 40 },
  rightCloud: { position: 'absolute', right: '7%', top: 88 },
  hilltop: { bottom: -1, left: 0, position: 'absolute', right: 0 },
});
