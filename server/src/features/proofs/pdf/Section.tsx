import { View } from '@react-pdf/renderer';
import { Children, type ReactNode } from 'react';

interface Props {
  heading: ReactNode;
  children: ReactNode;
}

/** Keeps `heading` on the same page as the first of `children`. */
export function Section({ heading, children }: Props): ReactNode {
  const [firstChild, ...otherChildren] = Children.toArray(children);
  return (
    <>
      <View wrap={false}>
        {heading}
        {firstChild}
      </View>
      {otherChildren}
    </>
  );
}
