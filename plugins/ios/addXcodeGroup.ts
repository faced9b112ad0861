import path from 'node:path';

import { IOSConfig, type XcodeProject } from 'expo/config-plugins';

import { UI_LANGUAGES } from '../../src/i18n/languages';

interface Reference {
  value: string;
  comment: string;
}

interface GroupFile {
  /** Relative to the group's directory. A strings file is in each language's lproj directory. */
  file: string;
  targetNames: string[];
}

function addObject(project: XcodeProject, isa: string, comment: string, fields: object): Reference {
  const value: string = project.generateUuid();
  const { objects } = project.hash.project;
  objects[isa] = { ...objects[isa], [value]: { isa, ...fields }, [`${value}_comment`]: comment };
  return { value, comment };
}

function addFileReference(
  project: XcodeProject,
  name: string,
  file: string,
  type: string,
): Reference {
  return addObject(project, 'PBXFileReference', name, {
    lastKnownFileType: type,
    name: `"${name}"`,
    path: `"${file}"`,
    sourceTree: '"<group>"',
  });
}

function addFile(project: XcodeProject, file: string): Reference {
  if (!file.endsWith('.strings')) {
    const type = file.endsWith('.swift') ? 'sourcecode.swift' : 'file';
    return addFileReference(project, path.basename(file), file, type);
  }
  return addObject(project, 'PBXVariantGroup', file, {
    children: UI_LANGUAGES.map((language) =>
      addFileReference(project, language, `${language}.lproj/${file}`, 'text.plist.strings'),
    ),
    name: file,
    sourceTree: '"<group>"',
  });
}

/** Returns the files of a build phase, and creates the phase if the target has none. */
function getBuildPhaseFiles(
  project: XcodeProject,
  targetName: string,
  phaseName: string,
): Reference[] {
  const [targetId, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const isa = `PBX${phaseName}BuildPhase`;
  if (!target.buildPhases.some(({ comment }: Reference) => comment === phaseName)) {
    project.addBuildPhase([], isa, phaseName, targetId);
  }
  return project.buildPhaseObject(isa, phaseName, targetId).files;
}

/**
 * Adds `directory`, which is relative to ios/, to `project` once. Expo's helpers support neither a
 * file in two targets nor variant groups.
 */
export function addXcodeGroup(project: XcodeProject, directory: string, files: GroupFile[]): void {
  const groupName = path.basename(directory);
  if (project.pbxGroupByName(groupName)) return;

  const children = files.map(({ file, targetNames }) => {
    const reference = addFile(project, file);
    const phaseName = file.endsWith('.swift') ? 'Sources' : 'Resources';
    for (const targetName of targetNames) {
      const buildFile = addObject(project, 'PBXBuildFile', `${reference.comment} in ${phaseName}`, {
        fileRef: reference.value,
        fileRef_comment: reference.comment,
      });
      getBuildPhaseFiles(project, targetName, phaseName).push(buildFile);
    }
    return reference;
  });

  const group = addObject(project, 'PBXGroup', groupName, {
    children,
    name: groupName,
    path: `"${directory}"`,
    sourceTree: '"<group>"',
  });
  project.getPBXGroupByKey(project.getFirstProject().firstProject.mainGroup).children.push(group);
  for (const language of UI_LANGUAGES) {
    if (language !== 'en') project.addKnownRegion(`"${language}"`);
  }
}
