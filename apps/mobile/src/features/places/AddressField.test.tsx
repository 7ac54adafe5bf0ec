import type { PagePlace } from "@amical/api-client";
import { Button } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { z } from "zod/mini";

import { buildPlace } from "../../../tests/factories/places";
import { fillField, pressButton, renderScreen } from "../../../tests/render";
import { buildPage, mockNetworkError, mockRoute } from "../../../tests/server";
import { addressSchema, EMPTY_ADDRESS } from "./address";
import { AddressField } from "./AddressField";

const onSubmit = jest.fn();

function AddressForm() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ address: addressSchema })),
    defaultValues: { address: EMPTY_ADDRESS },
  });
  return (
    <>
      <AddressField control={control} name="address" label="Place" />
      <Button label="Submit" onPress={handleSubmit(({ address }) => onSubmit(address))} />
    </>
  );
}

async function searchAddress() {
  await renderScreen(AddressForm);
  await fillField("Place", "Stade Salengro, renn");
}

beforeEach(() => {
  mockRoute<PagePlace>("get", "/places", buildPage([buildPlace()]));
});

it("submits the completed address with the coordinates of the chosen commune", async () => {
  const { address, lat, lng } = buildPlace();
  await searchAddress();

  await pressButton(/Rennes/);
  await pressButton("Submit");

  expect(onSubmit).toHaveBeenCalledWith({ place: address, lat, lng });
});

it("requires a commune again once the text has changed", async () => {
  await searchAddress();
  await pressButton(/Rennes/);

  await fillField("Place", "Stade Salengro, Brest");
  await pressButton("Submit");

  expect(await screen.findByRole("alert")).toHaveTextContent("Choose a town from the list");
});

it("disables the suggestions of an earlier text", async () => {
  await searchAddress();
  await screen.findByRole("button", { name: /Rennes/ });

  fireEvent.changeText(screen.getByLabelText("Place"), "Stade Salengro, Brest");

  expect(screen.getByRole("button", { name: /Rennes/ })).toBeDisabled();
});

it("says what to add when no commune matches", async () => {
  mockRoute<PagePlace>("get", "/places", buildPage([]));

  await searchAddress();

  expect(await screen.findByText(/Add its name or its postcode/)).toBeOnTheScreen();
});

it("offers a retry after a network error", async () => {
  mockNetworkError("get", "/places");

  await searchAddress();

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
