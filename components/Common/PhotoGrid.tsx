import {StyleSheet, View} from 'react-native';
import {radius} from '../../styles/tokens';
import {SquarePhoto, type SquarePhotoProps} from './SquarePhoto';
import {Tappable} from './Tappable';

export const GRID_COLUMNS = 3;
export const TILE_INSET = 2;

type GridPhoto = SquarePhotoProps & {id: string};

interface PhotoTileProps {
  photo: GridPhoto;
  onPress(postId: string): void;
}

export const PhotoTile = ({photo: {id, ...photo}, onPress}: PhotoTileProps) => (
  <Tappable onPress={() => onPress(id)} style={styles.tile}>
    <SquarePhoto {...photo} style={styles.photo} />
  </Tappable>
);

interface PhotoGridProps {
  photos: GridPhoto[];
  onPress(postId: string): void;
}

export const PhotoGrid = ({photos, onPress}: PhotoGridProps) => (
  <View style={styles.grid}>
    {photos.map(photo => (
      <View key={photo.id} style={styles.cell}>
        <PhotoTile photo={photo} onPress={onPress} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_INSET},
  // Just under a third, so that rounding never pushes a cell onto the next row.
  cell: {width: `${99.9 / GRID_COLUMNS}%`},
  tile: {padding: TILE_INSET},
  photo: {borderRadius: radius.sm},
});
