import { afterAll, expect, jest, test } from "@jest/globals";
import { getSnapshot } from "@milkshed/domain/endpoints/sync";
import { Picker } from "@react-native-picker/picker";
import {
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "@/App";
import { createRuntime } from "@/runtime/createRuntime";
import { openSqlite } from "../support/sqlite";
import { hauler, masters } from "./dairy";
import { standInServices } from "./services";
// The app loads these lazily. Importing them here keeps their compilation out of the test's timeouts.
import "@/navigation/roleApps";
import "@/runtime/openHauler";
import "@/screens/auth/authForms";

// With a cold cache, a wait can include compiling React Native's lazily loaded components.
configure({ asyncUtilTimeout: 60_000 });

const database = openSqlite();
const crashes: Error[] = [];
const runtime = createRuntime({
  ...standInServices(hauler, masters, database),
  crashReports: { record: (error) => crashes.push(error) },
});

afterAll(async () => {
  await runtime.stop();
  database.close();
});

const sees = (text: string | RegExp) => screen.findByText(text);
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function pickTruck(truckId: string) {
  await screen.findByLabelText("Starting odometer");
  if (Platform.OS === "ios") await press(/^Truck/);
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", truckId);
  if (Platform.OS === "ios") await press("Done");
}

async function pickUp(
  farm: string,
  reading: string,
  pounds: string,
  sample: string,
) {
  await sees(`Next: ${farm}`);
  await press("Start pickup");
  await type("Stick reading", reading);
  await sees(pounds);
  await type("Milk temperature", "3.5");
  await type("Sample vial", sample);
  await press("Save ticket");
}

test("a hauler signs in, picks up at two farms, delivers the load and ends the shift", async () => {
  const errors = jest.spyOn(console, "error");
  render(<App runtime={runtime} />);
  await type("Email", hauler.email);
  await type("Password", "any password");
  await press("Sign in");

  await press("Start shift");
  await pickTruck(masters.trucks[0].id);
  await type("Starting odometer", "1000");
  await press("Start shift");

  await pickUp("Birch Hollow", "112.4", "11,240 lbs", "S-1");
  await pickUp("Stone Fence", "86.15", "8,615 lbs", "S-2");

  await sees("Next: Lakeside Plant");
  fireEvent.press(screen.getByLabelText("Load"));
  await sees("19,855 lbs");
  await sees("from 2 producers");
  expect(screen.getByRole("button", { name: "Share manifest" })).toBeTruthy();

  await press("Deliver");
  await type("Scale weight", "19,800");
  await sees("55 lbs under (0.28%), within 2%");
  fireEvent(
    screen.getByRole("button", { name: "Slide to confirm" }),
    "accessibilityAction",
    { nativeEvent: { actionName: "activate" } },
  );

  await sees("Every stop is done");
  await press("End shift");
  await type("Ending odometer", "1142");
  await press("End shift");
  await sees("142 mi");
  await press("Done");
  await sees("All synced");

  expect(await runtime.callAs(hauler.id)(getSnapshot, {})).toMatchObject({
    held: [],
    shifts: [{ startOdo: 1000, endOdo: 1142 }],
    loads: [{ status: "closed", totalLbs: 19_855 }],
    tickets: [{ lbs: 11_240 }, { lbs: 8615 }],
    deliveries: [{ scaleLbs: 19_800 }],
  });
  expect(crashes).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
});
