import { wordsIn } from "testing/words";
import { LANGUAGES } from "utils/languages";
import { components } from "./index";
import { searchComponents } from "./search";

const found = (query) => searchComponents(components, query);
const namesFor = (query) => found(query).map(({ name }) => name);
const having = (field, value) => (each) => each[field] === value;

const KINDS = {
  wires: [
    having("category", "wire"),
    "cables; earth cable; Massekabel; massakabel; Kabel; Leitungen; hilo; fil électrique; draad",
  ],
  "thick wires": [
    ({ areaMm2 }) => areaMm2 >= 10,
    "battery cable; Starterkabel; startkabel; Batteriekabel; cable de batería; câble de batterie; accukabel",
  ],
  "black wires": [
    ({ name }) => name.endsWith("black"),
    "black cable; Kabel schwarz; cable negro; fil noir; zwarte draad",
  ],
  "terminal fuses": [having("family", "MRBF"), "cube fuse; Polsicherung"],
  alternators: [
    having("chargerType", "alternator"),
    "Drehstromlichtmaschine; wisselstroomdynamo",
  ],
  fuses: [
    having("category", "fuse"),
    "fuses; Hauptsicherung; Schmelzsicherungen; fusibles; hoofdzekering",
  ],
  "blade fuses": [
    ({ family }) => /ATO|MINI/.test(family),
    "car fuse; Flachsicherungen; Flachstecksicherung; fusibles planos; fusibles à lames; steekzekeringen",
  ],
  "fuse blocks": [
    ({ name }) => /fuse block|Lynx/.test(name),
    "fuse box; fuse panel; Sicherungskasten; Sicherungsverteiler; caja de fusibles; base portafusibles; portafusibles; boîte à fusibles; porte-fusibles; zekeringkast; zekeringenkast; zekeringhouder",
  ],
  breakers: [
    having("category", "breaker"),
    "circuit breaker; trip switch; LS-Schalter; Sicherungsautomaten; Leitungsschutzschalter; interruptor magnetotérmico; disjoncteurs; zekeringautomaat",
  ],
  batteries: [
    having("category", "battery"),
    "batteries; leisure battery; house bank; Zweitbatterie; Verbraucherbatterie; Wohnraumbatterie; batería estacionaria; segunda batería; batterie stationnaire; verbruikersaccu; Aufbaubatterie; Bordbatterie; batería auxiliar; batterie à décharge lente; huishoudaccu; accu’s",
  ],
  "lithium batteries": [
    having("chemistry", "lifepo4"),
    "lithium; lifepo4; Lithiumbatterie; Lithium-Eisenphosphat-Akku; litio; batterie lithium; lithium accu",
  ],
  "lead batteries": [
    ({ chemistry }) => chemistry && chemistry !== "lifepo4",
    "lead acid battery; Bleiakku; batería de plomo; batterie au plomb; loodaccu’s",
  ],
  chargers: [
    having("category", "charger"),
    "battery charger; three stage charger; Batterieladegerät; cargador de baterías; chargeur de batterie; acculaders",
  ],
  "shore chargers": [
    having("chargerType", "shore"),
    "shore; mains charger; Landstrom; Netzladegerät; cargador de red; chargeur de quai; walstroomlader",
  ],
  "solar controllers": [
    having("chargerType", "solar"),
    "solar controller; charge controller; pv charge regulator; Laderegler; Solarladeregler; regulador de carga solar; régulateur; contrôleur de charge; laadregelaar; zonnelaadregelaar",
  ],
  "DC-DC chargers": [
    having("chargerType", "dcdc"),
    "dcdc; dc2dc; survolteur; convertisseur DC-DC; DC-DC-omvormer; omzetter; dc to dc charger; battery to battery; b2b charger; Ladebooster; convertidor; chargeur booster; laadomvormer",
  ],
  "bus bars": [
    having("category", "busbar"),
    "bus-bar; earth bar; Massesammelschiene; Minusschiene; regleta; barra colectora; bornera; barrette de masse; stroomverdeler",
  ],
  switches: [
    having("category", "switch"),
    "battery isolator; battery cut off switch; Batterietrennschalter; cortacorrientes; desconectador de baterías; llave de corte; robinet de batterie; coupe-batterie; accuhoofdschakelaar",
  ],
};

describe.each(Object.entries(KINDS))("all %s", (_kind, [isOfKind, queries]) => {
  test.each(queries.split("; "))(
    "and nothing else are found by “%s”",
    (query) => {
      const wanted = components.filter(isOfKind);
      expect(wanted.length).toBeGreaterThan(0);
      expect(new Set(found(query))).toEqual(new Set(wanted));
    },
  );
});

test.each(LANGUAGES)(
  "in %s, every product is found by the app's own names for it",
  (language) => {
    const { t } = wordsIn(language);
    for (const component of components) {
      const { maker, name, partNumber, category, chemistry, chargerType } =
        component;
      const queries = [
        `${maker} ${name}`,
        partNumber,
        t(`library.category.${category}`),
        chemistry && t(`chemistry.${chemistry}`),
        chargerType && t(`chargerType.${chargerType}`),
      ].filter(Boolean);
      expect(
        queries.filter((query) => !found(query).includes(component)),
      ).toEqual([]);
    }
  },
);

test.each([
  [
    "ATOF blade fuse 15 A",
    "15 amp fuse; fuse 15A; Sicherung 15 Ampere; fusible de 15 amperios; fusible 15 ampères; zekering 15 ampère; fuse 15 am",
  ],
  ["ATO/ATC fuse 5 A", "sicherung ato 5a; automotive blade fuse 5 amps; 5239"],
  [
    "Marine Grade tinned primary wire 10 AWG",
    "10 gauge; 10 ga wire; awg 10; cable calibre 10",
  ],
  ["Marine Grade tinned battery cable 2/0 AWG", "2/0; 2/0 gauge cable; 00 awg"],
  [
    "H07V-K single core 2.5 mm² black",
    "2,5 mm2; 2.5 sq mm; Fahrzeugleitung 2,5 qmm; 2,5 Quadratmillimeter; cable de 2,5 mm cuadrados; fil 2,5 carré; 2,5 kwadraat draad",
  ],
  [
    "AGM Deep Cycle 12 V 220 Ah",
    "agm 220 amp hours; agm 12v220ah; AGM 220 Amperestunden; baterías AGM de 220 amperios hora; AGM 220 ampères-heures; agm 220 ampère-uur",
  ],
  [
    "Lithium Battery Smart 25.6 V 100 Ah",
    "victron lithium 24v; 24 volt battery; batería de litio de 24 voltios",
  ],
  ["T-105 flooded 6 V 225 Ah", "TRÖJAN; Nassbatterie; 6 volt battery"],
  ["SmartSolar MPPT 75/15", "mppt 75/15; Solarregler 15 Ampere"],
])("“%s” alone is found by %s", (name, queries) => {
  for (const query of queries.split("; "))
    expect([query, namesFor(query)]).toEqual([query, [name]]);
});

test("“12 volt battery” finds the 12 V and 12.8 V batteries, and “48 V fuse” no 32 V fuse", () => {
  expect(
    found("12 volt battery").map(({ voltage }) => Math.floor(voltage)),
  ).toEqual(Array(13).fill(12));
  const limits = found("48 V fuse").map(({ maxVoltageDc }) => maxVoltageDc);
  expect(Math.min(...limits)).toBe(58);
});

test("a compound finds something at every letter while it is typed", () => {
  for (const word of ["Batteriekabel", "Sicherungskasten", "Solarregler"])
    for (let length = 1; length <= word.length; length++)
      expect(found(word.slice(0, length))).not.toEqual([]);
});

test.each([
  "(.*",
  "solar cable",
  "cable lug",
  "omvormer",
  "convertisseur",
  "Generator",
  "17 A fuse",
  "lade".repeat(25),
])("“%s”, which the library lacks, finds nothing", (query) =>
  expect(found(query)).toEqual([]),
);
