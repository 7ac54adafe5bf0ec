import { Button, SelectField, Sheet, useSheet } from "@amical/ui";
import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { advanceTime, pressButton, renderScreen } from "../../tests/render";

function RemovableSheet({ title }: { title: string }) {
  const sheet = useSheet();
  const [isMounted, setIsMounted] = useState(true);
  return (
    <>
      <Button label={`Open ${title}`} onPress={sheet.open} />
      <Button label={`Unmount ${title}`} onPress={() => setIsMounted(false)} />
      {isMounted && (
        <Sheet sheet={sheet} title={title} footer={<Button label="Close" onPress={sheet.close} />}>
          <SelectField
            label="Region"
            options={[{ value: "corse", label: "Corse" }]}
            value={undefined}
            onChange={jest.fn()}
          />
        </Sheet>
      )}
    </>
  );
}

beforeEach(async () => {
  await renderScreen(() =>
    ["first", "second", "third"].map((title) => <RemovableSheet key={title} title={title} />),
  );
  await pressButton("Open first");
});

it("does not show a sheet while a sibling is open", async () => {
  await pressButton("Open second");

  expect(screen.queryByText("second")).not.toBeOnTheScreen();
});

it.each(["Close", "Unmount first"])("shows the queued sheet after %s", async (buttonName) => {
  await pressButton("Open second");

  await pressButton(buttonName);
  await advanceTime(1000);

  expect(screen.getByText("second")).toBeOnTheScreen();
});

it.each([
  ["Open second", "Unmount second"],
  ["Unmount second", "Open second"],
])("skips an unmounted sheet after %s and %s", async (firstButtonName, secondButtonName) => {
  await pressButton(firstButtonName);
  await pressButton(secondButtonName);
  await pressButton("Open third");

  await pressButton("Close");
  await advanceTime(1000);

  expect(screen.getByText("third")).toBeOnTheScreen();
});

it("shows a nested sheet over its parent", async () => {
  await pressButton(/Region/);

  expect(screen.getByRole("radio", { name: "Corse" })).toBeOnTheScreen();
});
