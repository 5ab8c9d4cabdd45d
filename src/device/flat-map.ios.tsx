import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Polyline } from "react-native-maps";

import { getMapRegion } from "@/core/geo/map-region";
import { COLORS } from "@/lib/colors";
import type { FlatMapProps } from "@/services/lookup-services";

export function FlatMap({ route, accessibilityLabel }: FlatMapProps): ReactNode {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
      <MapView
        style={StyleSheet.absoluteFill}
        region={getMapRegion(route)}
        mapType="mutedStandard"
        userInterfaceStyle="dark"
        showsPointsOfInterests={false}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
      >
        <Polyline
          geodesic
          coordinates={route.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }))}
          strokeColor={COLORS.primary}
          strokeWidth={3}
        />
      </MapView>
    </View>
  );
}
