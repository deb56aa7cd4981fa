import { FlashList } from '@shopify/flash-list';

// A screenful in the first layout pass. FlashList's default is two rows a pass.
const OVERRIDE_PROPS = { initialDrawBatchSize: 7 };
const DRAW_DISTANCE = 200;

const getRowKey = row => `${row.kind}:${row.id}`;
const getRowKind = row => row.kind;

/** A recycling list of rows that each have a `kind` and an `id`. */
export const RowList = listProps => (
  <FlashList
    keyExtractor={getRowKey}
    getItemType={getRowKind}
    drawDistance={DRAW_DISTANCE}
    overrideProps={OVERRIDE_PROPS}
    {...listProps}
  />
);
