import {Fragment} from 'react';
import {View} from 'react-native';

import type {MapViewProps} from '../../src/services/map';

/** Renders every marker. Tests read its props and fire its events by test id. */
export function FakeMapView(props: MapViewProps) {
  return (
    <View testID="fake-map" {...props}>
      {props.markers.map(marker => (
        <Fragment key={marker.id}>{marker.content}</Fragment>
      ))}
    </View>
  );
}
