import { useEffect, useState, type ReactElement } from "react";
import { useWords } from "i18n";
import { SystemsScreen } from "screens/systems/SystemsScreen";
import type { Destination } from "types";
import { useIdle } from "utils/useIdle";

// Requested before the first screen is drawn, so that it is there if the network goes off afterwards.
const download = import("./Navigator");

/** The systems list needs no navigator, so it stands alone until the first tap or the first idle moment. */
export function Shell(): ReactElement {
  const [later, setLater] = useState<Awaited<typeof download> | Error | null>(
    null,
  );
  const [first, setFirst] = useState<Destination>();
  const isIdle = useIdle(later !== null);
  useEffect(
    () =>
      void download.then(setLater, (cause) =>
        setLater(new Error("The screens did not load", { cause })),
      ),
    [],
  );

  // For screen readers.
  const { language } = useWords();
  useEffect(
    () => document.documentElement.setAttribute("lang", language),
    [language],
  );

  if (later instanceof Error) throw later;
  return later && (first || isIdle) ? (
    <later.Navigator first={first} />
  ) : (
    <SystemsScreen swipe={null} open={(...to) => setFirst(to)} />
  );
}
