declare module 'xcode' {
  export interface ProjectObject {
    buildSettings?: Record<string, string>;
    fileRef?: string;
    files?: { value: string }[];
    lastKnownFileType?: string;
    name?: string;
    path?: string;
    sourceTree?: string;
  }

  interface Project {
    /** Objects by type, then by ID. Each ID also has an "ID_comment" entry. */
    hash: { project: { objects: Record<string, Record<string, ProjectObject>> } };
    parseSync(): Project;
  }

  export function project(filePath: string): Project;
}
