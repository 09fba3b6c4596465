import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Marker, type Region} from 'react-native-maps';
import type {MapRegion, NativeMapProps} from '../../types/nativeMap';

const CENTRED = {x: 0.5, y: 0.5};

const toNative = ({lat, lng, latSpan, lngSpan}: MapRegion): Region => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: latSpan,
  longitudeDelta: lngSpan,
});

const fromNative = (region: Region): MapRegion => ({
  lat: region.latitude,
  lng: region.longitude,
  latSpan: region.latitudeDelta,
  // Android subtracts the edges, which goes negative across the date line.
  lngSpan:
    region.longitudeDelta > 0
      ? region.longitudeDelta
      : region.longitudeDelta + 360,
});

export const PhoneMap = ({region, pins, onRegionChange}: NativeMapProps) => {
  const map = useRef<MapView>(null);
  useEffect(() => {
    map.current?.animateToRegion(toNative(region));
  }, [region]);

  return (
    <MapView
      ref={map}
      initialRegion={toNative(region)}
      onRegionChangeComplete={shown => onRegionChange(fromNative(shown))}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}>
      {pins.map(pin => (
        <Marker
          key={pin.key}
          accessibilityLabel={pin.label}
          anchor={CENTRED}
          coordinate={{latitude: pin.lat, longitude: pin.lng}}
          onPress={pin.onPress}>
          {pin.face}
        </Marker>
      ))}
    </MapView>
  );
};
