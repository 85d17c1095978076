// Hermes has no Intl.PluralRules, and French plurals go wrong without it.
import "intl-pluralrules";
