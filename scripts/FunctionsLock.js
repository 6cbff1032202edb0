import { readFileSync } from 'node:fs';

const WORKSPACE = 'functions';

const inside = (folder, name) => `${folder && `${folder}/`}node_modules/${name}`;

/** Where Node finds a package from a folder, given which paths exist. */
function resolve(packages, folder, name) {
    if (packages[inside(folder, name)]) {
        return inside(folder, name);
    }
    const parent = folder.slice(0, Math.max(0, folder.lastIndexOf('/node_modules/')));
    return folder ? resolve(packages, parent, name) : undefined;
}

/**
 * The lockfile that functions/ is deployed with: the part of the project's own that the backend uses, so that
 * production installs the very versions that were tested.
 */
export function functionsLock() {
    const { packages: tested } = JSON.parse(readFileSync(new URL('../package-lock.json', import.meta.url)));
    const packages = { '': tested[WORKSPACE] };
    const testedPaths = new Map([['', WORKSPACE]]);
    // A Map visits what is added while it is being walked, so this goes breadth first.
    for (const [folder, testedPath] of testedPaths) {
        const { dependencies, optionalDependencies, peerDependencies, peerDependenciesMeta } = tested[testedPath];
        const peers = Object.keys(peerDependencies ?? {}).filter(name => !peerDependenciesMeta?.[name]?.optional);
        for (const name of [...Object.keys({ ...dependencies, ...optionalDependencies }), ...peers]) {
            const wanted = resolve(tested, testedPath, name);
            const found = resolve(packages, folder, name);
            if (wanted && testedPaths.get(found) !== wanted) {
                const isShared = [inside('', name), inside(WORKSPACE, name)].includes(wanted);
                const path = inside(isShared && !found ? '' : folder, name);
                packages[path] = tested[wanted];
                testedPaths.set(path, wanted);
            }
        }
    }
    const { name, version } = tested[WORKSPACE];
    const sorted = Object.keys(packages)
        .sort()
        .map(path => [path, packages[path]]);
    return { name, version, lockfileVersion: 3, requires: true, packages: Object.fromEntries(sorted) };
}
