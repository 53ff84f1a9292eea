import { expect, jest, test } from "@jest/globals";
import { act, render, waitFor } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { CodeReader } from "@/components/CodeReader";
import { HaulerContext } from "@/hooks/useHauler";
import type { ViewfinderProps } from "@/services/scanner";

test("a label that the camera reports 30 times is one scan", async () => {
  const Viewfinder = jest.fn((_props: ViewfinderProps) => null);
  const scanner = {
    Viewfinder,
    prepare: async () => {},
    getPermission: async () => "granted",
  };
  const onCode = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <HaulerContext value={{ scanner }}>
        <CodeReader
          visible
          title="Scan"
          hint=""
          onCode={onCode}
          onClose={jest.fn()}
        />
      </HaulerContext>
    </SafeAreaInsetsContext>,
  );
  await waitFor(() => expect(Viewfinder).toHaveBeenCalled());

  for (let frame = 0; frame < 30; frame++)
    act(() => Viewfinder.mock.lastCall[0].onCode("S-1001"));

  expect(onCode.mock.calls).toEqual([["S-1001"]]);
});
