export type ControlName = string | RegExp;

/** Matches exactly `name`, or `name` followed by the detail line of a `ListRow`. */
export function buildNamePattern(name: ControlName): RegExp {
  return typeof name === 'string' ? new RegExp(`^${RegExp.escape(name)}($|\\. )`) : name;
}
