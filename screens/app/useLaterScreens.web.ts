import { useEffect, useState } from "react";
import type { LATER_SCREENS } from "./laterScreens";

// Requested before the first screen is drawn, so that it is there if the network goes off afterwards.
const download = import("./laterScreens");

export function useLaterScreens(): typeof LATER_SCREENS | null {
  const [screens, setScreens] = useState<typeof LATER_SCREENS | null>(null);
  useEffect(() => {
    download.then(
      (loaded) => setScreens(loaded.LATER_SCREENS),
      // Thrown in the render, where the crash screen catches it.
      (error: unknown) =>
        setScreens(() => {
          throw error;
        }),
    );
  }, []);
  return screens;
}
