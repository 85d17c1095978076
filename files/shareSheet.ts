import { shareAsync } from "expo-sharing";
import type { Sharing } from "./sharing";

/** The phones resolve alike for a used and a dismissed sheet, so the message for "success" is true of both. */
export const shareSheet: Sharing = {
  async share(uri, mimeType) {
    await shareAsync(uri, { mimeType });
    return "success";
  },
};
