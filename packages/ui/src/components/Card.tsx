import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { styled, YStack } from "tamagui";

export const Card = styled(YStack, {
  gap: "$3",
  padding: 14,
  borderRadius: "$card",
  borderWidth: 1,
  borderColor: "$borderColor",
  backgroundColor: "$surface",
});

export const Divider = styled(YStack, { height: 1, backgroundColor: "$borderColor" });

/** A card with a divider between its rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card gap={0} paddingVertical="$0.5">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
