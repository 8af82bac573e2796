interface NamedSubject {
  project: { name: string };
  activity: { name: string };
}

/** "Inkwell · Coding". */
export function formatTrackerSubject({ project, activity }: NamedSubject): string {
  return `${project.name} · ${activity.name}`;
}
