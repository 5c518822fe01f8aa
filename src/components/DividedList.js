import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';

/**
 * Stacks its children with a hairline between each two.
 * @param {import('react-native').ViewProps} props
 */
export function DividedList({ children, style }) {
  return (
    <View style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
