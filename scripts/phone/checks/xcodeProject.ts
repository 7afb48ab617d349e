import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import path from 'node:path';
import { inProject, IOS_APP } from '../paths';

interface Reference {
  value: string;
}
interface ProjectObject {
  files?: Reference[];
  children?: Reference[];
  fileRef?: string;
  path?: string;
  buildSettings?: Record<string, string | number | undefined>;
}
type Sections = Record<string, Record<string, ProjectObject>>;

// The package has no types.
const xcode: {
  project(file: string): {
    parseSync(): { hash: { project: { objects: Sections } } };
  };
} = createRequire(__filename)('xcode');

const readSections = () =>
  xcode.project(inProject(`${IOS_APP}.xcodeproj/project.pbxproj`)).parseSync()
    .hash.project.objects;

const unquote = (value: string | number) => String(value).replace(/^"|"$/g, '');

/** The files that a build phase puts in the app, as paths from the project's root. */
export function filesInPhase(phase: 'Sources' | 'Resources') {
  const sections = readSections();
  const objects: Sections[string] = Object.assign(
    {},
    ...Object.values(sections),
  );

  function filesOf(id: string): string[] {
    const object = objects[id];
    assert.ok(object, `The Xcode project refers to ${id}, which it lacks.`);
    if (object.path) {
      return [path.posix.join('ios', unquote(object.path))];
    }
    return object.fileRef
      ? filesOf(object.fileRef)
      : (object.files ?? object.children ?? []).flatMap(each =>
          filesOf(each.value),
        );
  }
  return Object.keys(sections[`PBX${phase}BuildPhase`]).flatMap(filesOf);
}

/** The different values that a build setting has across the configurations. */
export function buildSetting(name: string) {
  const values = Object.values(readSections().XCBuildConfiguration).flatMap(
    configuration => configuration.buildSettings?.[name] ?? [],
  );
  return [...new Set(values.map(unquote))];
}
