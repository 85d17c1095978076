// Model-written, in the order English | German | Spanish | French | Dutch. Every language serves every user.
// These are single words: the search joins them, so "lade" and "regler" also find "Solarladeregler".

/** What each kind of product is called. */
export const KIND_WORDS = {
  wire: "wire wiring cable lead conductor | kabel leitung litze ader draht | hilo | fil conducteur câblage | draad leiding snoer bedrading",
  fuse: "fuse | sicherung | fusible | | zekering",
  breaker:
    "breaker mcb cb resettable thermal trip | automat ls schutz thermisch | disyuntor magnetotérmico automático térmico rearmable | disjoncteur thermique réarmable | automaat automatisch",
  battery:
    "battery batt bank | batterie akku speicher | batería acumulador | accumulateur | accu batterij",
  charger:
    "charger charging charge | lader lade ladung | cargador carga | chargeur recharge | laad oplader",
  busbar:
    "busbar bus bar distributor distribution junction | schiene sammel verteiler verteilung | barra colectora bornera regleta embarrado repartidor distribución distribuidor pletina | barre barrette bornier répartiteur | rail verdeel verdeler verzamel",
  switch:
    "switch isolator disconnect cutoff kill selector | schalter trenner umschalter natoknochen | interruptor desconectador seccionador corta cortacorriente conmutador llave | interrupteur coupe sectionneur commutateur sélecteur robinet | schakelaar",
  fuseBlock:
    "block box panel holder board | kasten halter dose träger leiste | caja porta base bloque cuadro | boîte boîtier porte bloc tableau | kast blok houder doos paneel",

  black: "black | schwarz | negro | noir | zwart",
  thickWire: "welding | schweiß | soldadura | soudure | las",
  blade:
    "blade ato atc spade automotive car | flach steck kfz | cuchilla lámina plano coche | lame plat enfichable | steek plat auto",
  boltDown:
    "bolt down strip | streifen schraub bolzen hochstrom | tornillo atornillable | boulon visser | strook bout",
  midi: "ami | | | |",
  mrbf: "cube | pol würfel | cubo | |",
  classT: "class | klasse | clase | classe |",

  lifepo4:
    "lithium lifepo4 lfp li ion iron phosphate | eisen phosphat ionen | litio hierro fosfato | fer | ijzer fosfaat",
  lead: "lead acid | blei säure | plomo ácido | plomb acide | lood zuur",
  flooded:
    "flooded wet golf cart | nass | abierta húmeda inundada líquido | ouverte liquide | nat natte open tractie",
  agm: "agm sealed sla vrla | vlies | sellada | étanche | gesloten",
  gel: "gel sealed sla vrla | | sellada | étanche | gesloten",

  shore:
    "shore ac mains hookup | land netz | red puerto | secteur quai | wal net",
  solar:
    "solar mppt pv controller regulator | regler photovoltaik | regulador controlador fotovoltaico | solaire régulateur contrôleur photovoltaïque | regelaar zon zonne",
  dcdc: "dcdc dc2dc dc b2b booster converter | wandler | convertidor elevador | survolteur | omzetter",
  alternator:
    "alternator | lichtmaschine lima | alternador | alternateur | dynamo",
} as const;

export type Kind = keyof typeof KIND_WORDS;

/** Words and kinds that describe a kind without naming it: a battery switch is no battery. */
export const DESCRIBED_BY: Partial<
  Record<Kind, { kinds: Kind[]; words: string }>
> = {
  thickWire: {
    kinds: ["battery"],
    words:
      "inverter starter | wechselrichter anlasser | inversor arranque | onduleur démarrage | omvormer start",
  },
  wire: {
    kinds: [],
    words:
      "copper flexible stranded tinned automotive electrical primary earth ground | masse kupfer fahrzeug kfz einzel verzinnt | masa cobre estañado eléctrico unipolar | cuivre souple étamé électrique | massa koper vertind soepel montage",
  },
  fuse: {
    kinds: ["battery"],
    words: "link slow | schmelz träge | lento | lent | smelt traag trage",
  },
  breaker: {
    kinds: ["battery", "fuse", "switch"],
    words: "circuit | leitung | circuito | | installatie",
  },
  battery: {
    kinds: [],
    words:
      "house leisure deep cycle auxiliary second domestic solar | versorgung versorger verbraucher zweit wohnraum aufbau bord zyklen | auxiliar segunda estacionaria monoblock ciclo profundo | décharge lente cellule auxiliaire stationnaire solaire servitude | huishoud verbruiker tweede licht semi",
  },
  charger: {
    kinds: ["battery", "lead", "agm", "gel", "lifepo4"],
    words:
      "smart trickle three multi stage | gerät quelle erhaltung | inteligente | intelligent | slim slimme druppel",
  },
  busbar: {
    kinds: ["battery"],
    words: "terminal earth ground | masse | masa | masse | massa",
  },
  switch: {
    kinds: ["battery"],
    words:
      "master cut off isolation circuit | trenn wahl | corte general | | scheiding keuze massa",
  },
  fuseBlock: { kinds: ["fuse"], words: "way | fach | vías | voies | voudig" },
  shore: { kinds: [], words: "110v 120v 220v 230v 240v" },
  solar: {
    kinds: [],
    words: "panel | modul | placa | panneau | paneel panelen",
  },
  alternator: { kinds: [], words: "drehstrom | wisselstroom" },
  dcdc: {
    kinds: ["alternator"],
    words:
      "split voltage | spannung | tensión | tension convertisseur | spanning omvormer",
  },
};

/** They describe any product. */
export const COMMON_WORDS =
  "dc marine boat camper van rv caravan motorhome main service power positive negative | boot wohnmobil haupt strom plus minus | marino barco autocaravana principal servicio corriente positivo negativo | marin bateau camping courant positif négatif | hoofd stroom min";

/** They say nothing. */
export const FILLERS =
  "a an the for of to with | der die das für mit | de del el la para con | au aux du le les pour avec d | voor met het";

/** A unit as people write it after a number, without case and accents. */
export const UNITS = {
  v: "vdc|volt[a-z]*|vol?|v",
  ah: "ah|amp[a-z]*? ?(?:hours?|hrs?|stunden?|horas?|heures?|uur|uren)",
  awg: "awg?|gau?ge|gaug?|ga",
  a: "amp[a-z]*|am?",
  mm2: "(?:sq |square )?(?:qmm|mm2?|mill?im[a-z]*)(?: (?:sq[a-z]*|cuadrados?|carres?|kwadraat))?|quadrat[a-z]*|carres?|kwadraat",
};
