import { screen } from "@testing-library/react-native";
import { useNetworkState } from "expo-network";
import { Linking } from "react-native";
import { startApp, tap } from "testing/phone";

async function buyWith(networkState) {
  const openUrl = jest
    .spyOn(Linking, "openURL")
    .mockClear()
    .mockResolvedValue(true);
  useNetworkState.mockReturnValue(networkState);
  await startApp();
  await tap("Component library");
  await tap("Buy");
  return openUrl;
}

test("before the network's state is known, Buy opens its link", async () => {
  expect(await buyWith({})).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Links need a connection")).toBeNull();
});

test("offline, Buy says that it needs a connection, and opens the link only on Open anyway", async () => {
  const openUrl = await buyWith({ isConnected: false });
  expect(screen.getByText("Links need a connection")).toBeOnTheScreen();
  expect(openUrl).not.toHaveBeenCalled();
  await tap("Open anyway");
  expect(openUrl.mock.calls).toEqual([[expect.stringMatching(/^https:/)]]);
});
