import { createElement, type FC, type ReactElement } from "react";
import { View } from "react-native";
import type { SvgProps } from "react-native-svg";
import AddGlyph from "@material-symbols/svg-400/rounded/add.svg";
import BackGlyph from "@material-symbols/svg-400/rounded/arrow_back_ios_new.svg";
import CloseGlyph from "@material-symbols/svg-400/rounded/close.svg";
import EditGlyph from "@material-symbols/svg-400/rounded/edit.svg";
import SettingsGlyph from "@material-symbols/svg-400/rounded/settings.svg";
import MenuGlyph from "@material-symbols/svg-400/rounded/more_vert.svg";
import NextGlyph from "@material-symbols/svg-400/rounded/chevron_right.svg";
import UnfoldGlyph from "@material-symbols/svg-400/rounded/keyboard_arrow_down.svg";
import FoldGlyph from "@material-symbols/svg-400/rounded/keyboard_arrow_up.svg";
import OkGlyph from "@material-symbols/svg-400/rounded/check_circle-fill.svg";
import WarningGlyph from "@material-symbols/svg-400/rounded/warning-fill.svg";
import ErrorGlyph from "@material-symbols/svg-400/rounded/error-fill.svg";
import NoteGlyph from "@material-symbols/svg-400/rounded/info.svg";
import BoltGlyph from "@material-symbols/svg-400/rounded/bolt-fill.svg";
import BoatGlyph from "@material-symbols/svg-400/rounded/directions_boat.svg";
import RvGlyph from "@material-symbols/svg-400/rounded/rv_hookup.svg";
import CampervanGlyph from "@material-symbols/svg-400/rounded/airport_shuttle.svg";
import OffGridGlyph from "@material-symbols/svg-400/rounded/cabin.svg";
import OtherGlyph from "@material-symbols/svg-400/rounded/electrical_services.svg";
import BatteryGlyph from "@material-symbols/svg-400/rounded/battery_full.svg";
import CopyGlyph from "@material-symbols/svg-400/rounded/content_copy.svg";
import DeleteGlyph from "@material-symbols/svg-400/rounded/delete.svg";
import LibraryGlyph from "@material-symbols/svg-400/rounded/storefront.svg";
import ShoreGlyph from "@material-symbols/svg-400/rounded/power.svg";
import SolarGlyph from "@material-symbols/svg-400/rounded/solar_power.svg";
import DcdcGlyph from "@material-symbols/svg-400/rounded/swap_horiz.svg";
import AlternatorGlyph from "@material-symbols/svg-400/rounded/directions_car.svg";
import GeneratorGlyph from "@material-symbols/svg-400/rounded/local_gas_station.svg";
import DiagramGlyph from "@material-symbols/svg-400/rounded/schema.svg";
import PartsGlyph from "@material-symbols/svg-400/rounded/receipt_long.svg";
import LessGlyph from "@material-symbols/svg-400/rounded/remove.svg";
import BlockGlyph from "@material-symbols/svg-400/rounded/account_tree.svg";
import FixGlyph from "@material-symbols/svg-400/rounded/build.svg";
import CheckedGlyph from "@material-symbols/svg-400/rounded/check_box-fill.svg";
import UncheckedGlyph from "@material-symbols/svg-400/rounded/check_box_outline_blank.svg";
import ShareGlyph from "@material-symbols/svg-400/rounded/ios_share.svg";
import OpenGlyph from "@material-symbols/svg-400/rounded/folder_open.svg";
import ListGlyph from "@material-symbols/svg-400/rounded/list.svg";
import { usePalette } from "utils/theme";
import type { Tone } from "./Type";

// Behind functions, so that a glyph is loaded when it is first drawn.
const GLYPHS = {
  add: () => AddGlyph,
  back: () => BackGlyph,
  close: () => CloseGlyph,
  edit: () => EditGlyph,
  settings: () => SettingsGlyph,
  menu: () => MenuGlyph,
  next: () => NextGlyph,
  unfold: () => UnfoldGlyph,
  fold: () => FoldGlyph,
  ok: () => OkGlyph,
  warning: () => WarningGlyph,
  error: () => ErrorGlyph,
  note: () => NoteGlyph,
  bolt: () => BoltGlyph,
  boat: () => BoatGlyph,
  rv: () => RvGlyph,
  campervan: () => CampervanGlyph,
  offGrid: () => OffGridGlyph,
  other: () => OtherGlyph,
  battery: () => BatteryGlyph,
  copy: () => CopyGlyph,
  delete: () => DeleteGlyph,
  library: () => LibraryGlyph,
  shore: () => ShoreGlyph,
  solar: () => SolarGlyph,
  dcdc: () => DcdcGlyph,
  alternator: () => AlternatorGlyph,
  generator: () => GeneratorGlyph,
  diagram: () => DiagramGlyph,
  parts: () => PartsGlyph,
  less: () => LessGlyph,
  block: () => BlockGlyph,
  fix: () => FixGlyph,
  checked: () => CheckedGlyph,
  unchecked: () => UncheckedGlyph,
  share: () => ShareGlyph,
  open: () => OpenGlyph,
  list: () => ListGlyph,
} satisfies Record<string, () => FC<SvgProps>>;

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
      {createElement(GLYPHS[name](), { width: size, height: size, fill })}
    </View>
  );
}
