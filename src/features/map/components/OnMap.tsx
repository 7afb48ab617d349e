import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sheetSize, type Sheet } from '../../../domain/map/sheet';
import { layerStyles, placement } from '../utils/layerStyles';

interface Props {
  sheet: Sheet;
  children: ReactNode;
}

/**
 * Lays a sheet where it belongs, in map units. Its place and its picture change in one
 * commit, and the camera is not involved, so a redraw cannot make the map jump.
 */
export function OnMap({ sheet, children }: Props) {
  const place = placement(sheet.box[0], sheet.box[1], 1 / sheet.zoom);
  return (
    <View style={[layerStyles.origin, layerStyles.moving, place]}>
      <View style={[styles.paper, sheetSize(sheet)]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ paper: { position: 'absolute' } });
