// Hermes has no plural rules of its own; without this, Czech and Polish plurals are silently wrong.
import 'intl-pluralrules';
