interface FormVersions<Values> {
  /** The values that the form opened with. */
  original: Values;
  edited: Values;
  /** The stored values, which sync may have changed since the form opened. */
  latest: Values;
}

/** Returns `latest` with the fields in which `edited` differs from `original`. */
export function mergeEdits<Values extends object>({ original, edited, latest }: FormVersions<Values>): Values {
  const changes = Object.entries(edited).filter(([name, value]) => value !== original[name as keyof Values]);
  return { ...latest, ...Object.fromEntries(changes) };
}
