import { createElement, type FC, type ReactElement } from "react";
import { View } from "react-native";
import type { SvgProps } from "react-native-svg";
import { usePalette } from "utils/theme";
import type { Tone } from "./ThemedText";

// Metro runs every default import at once. These wait until they are drawn.
const GLYPHS = {
  add: () => require("@material-symbols/svg-400/rounded/add.svg"),
  back: () =>
    require("@material-symbols/svg-400/rounded/arrow_back_ios_new.svg"),
  close: () => require("@material-symbols/svg-400/rounded/close.svg"),
  edit: () => require("@material-symbols/svg-400/rounded/edit.svg"),
  settings: () => require("@material-symbols/svg-400/rounded/settings.svg"),
  menu: () => require("@material-symbols/svg-400/rounded/more_vert.svg"),
  next: () => require("@material-symbols/svg-400/rounded/chevron_right.svg"),
  unfold: () =>
    require("@material-symbols/svg-400/rounded/keyboard_arrow_down.svg"),
  fold: () =>
    require("@material-symbols/svg-400/rounded/keyboard_arrow_up.svg"),
  ok: () => require("@material-symbols/svg-400/rounded/check_circle-fill.svg"),
  warning: () => require("@material-symbols/svg-400/rounded/warning-fill.svg"),
  error: () => require("@material-symbols/svg-400/rounded/error-fill.svg"),
  note: () => require("@material-symbols/svg-400/rounded/info.svg"),
  bolt: () => require("@material-symbols/svg-400/rounded/bolt-fill.svg"),
  boat: () => require("@material-symbols/svg-400/rounded/directions_boat.svg"),
  rv: () => require("@material-symbols/svg-400/rounded/rv_hookup.svg"),
  campervan: () =>
    require("@material-symbols/svg-400/rounded/airport_shuttle.svg"),
  offGrid: () => require("@material-symbols/svg-400/rounded/cabin.svg"),
  other: () =>
    require("@material-symbols/svg-400/rounded/electrical_services.svg"),
  battery: () => require("@material-symbols/svg-400/rounded/battery_full.svg"),
  copy: () => require("@material-symbols/svg-400/rounded/content_copy.svg"),
  delete: () => require("@material-symbols/svg-400/rounded/delete.svg"),
  library: () => require("@material-symbols/svg-400/rounded/storefront.svg"),
  shore: () => require("@material-symbols/svg-400/rounded/power.svg"),
  solar: () => require("@material-symbols/svg-400/rounded/solar_power.svg"),
  dcdc: () => require("@material-symbols/svg-400/rounded/swap_horiz.svg"),
  alternator: () =>
    require("@material-symbols/svg-400/rounded/directions_car.svg"),
  generator: () =>
    require("@material-symbols/svg-400/rounded/local_gas_station.svg"),
  diagram: () => require("@material-symbols/svg-400/rounded/schema.svg"),
  parts: () => require("@material-symbols/svg-400/rounded/receipt_long.svg"),
  less: () => require("@material-symbols/svg-400/rounded/remove.svg"),
  block: () => require("@material-symbols/svg-400/rounded/account_tree.svg"),
  checked: () =>
    require("@material-symbols/svg-400/rounded/check_box-fill.svg"),
  unchecked: () =>
    require("@material-symbols/svg-400/rounded/check_box_outline_blank.svg"),
  open: () => require("@material-symbols/svg-400/rounded/folder_open.svg"),
  list: () => require("@material-symbols/svg-400/rounded/list.svg"),
} satisfies Record<string, () => { default: FC<SvgProps> }>;

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 24,
  tone = "ink",
}: IconProps): ReactElement {
  const fill = usePalette()[tone];
  return (
    <View aria-hidden>
      {createElement(GLYPHS[name]().default, {
        width: size,
        height: size,
        fill,
      })}
    </View>
  );
}
