import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, padding: 0, overflow: 'hidden' } });
