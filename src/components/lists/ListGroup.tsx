import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows, with a divider between each two. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
});
