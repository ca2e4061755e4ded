import { execFileSync } from 'node:child_process';
import {
    cpSync,
    existsSync,
    mkdtempSync,
    readdirSync,
    readFileSync,
    rmSync,
    symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const MODULE = 'modules/kisscut-device/ios';
const swiftFiles = readdirSync(MODULE).filter((name) => name.endsWith('.swift'));
const read = (...parts) => readFileSync(path.join(...parts), 'utf8');

function run(tool, parameters, cwd) {
    const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const script = path.resolve('node_modules/expo/bin', tool);
    return execFileSync(process.execPath, [script, ...parameters], { cwd, env, stdio: 'pipe' });
}

const linkedOn = (platform) =>
    JSON.parse(run('autolinking', ['resolve', '--platform', platform, '--json'])).modules;

registerDynamicLanguage({ swift });

it.each(swiftFiles)('%s is well-formed Swift', (name) => {
    // The parser marks what it cannot place, and makes up an empty node for what it misses.
    const faultsIn = (node) =>
        node.kind() === 'ERROR' || node.text() === ''
            ? [`line ${node.range().start.line + 1}: ${node.text()}`]
            : node.children().flatMap(faultsIn);
    expect(faultsIn(parse('swift', read(MODULE, name)).root())).toEqual([]);
});

it('links every module class of the local module', () => {
    const classes = swiftFiles.flatMap(
        (name) => read(MODULE, name).match(/\w+(?=: Module\b)/g) ?? [],
    );
    const { pods, modules } = linkedOn('apple').find(
        ({ packageName }) => packageName === 'kisscut-device',
    );
    expect(pods.map(({ podName }) => podName)).toEqual(['KisscutDevice']);
    expect(modules.map((entry) => entry.class).sort()).toEqual(classes.sort());
});

describe('the generated projects', () => {
    const project = mkdtempSync(path.join(tmpdir(), 'kisscut-'));
    const manifestOf = (variant) =>
        read(project, 'android/app/src', variant, 'AndroidManifest.xml');

    beforeAll(() => {
        for (const part of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
            cpSync(part, path.join(project, part), { recursive: true });
        }
        symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
        run('cli', ['prebuild', '--no-install'], project);
    });
    afterAll(() => rmSync(project, { recursive: true }));

    /** What Android's merger leaves: all that any manifest asks for and none removes. */
    function permissionsIn(manifests) {
        const tags = manifests.join().match(/<uses-permission[^>]+>/g);
        const nameIn = (tag) => tag.match(/android:name="[\w.]*\.(\w+)"/)[1];
        const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
        return [...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort();
    }

    it('give Android the network in debug builds only', () => {
        const ofLibraries = linkedOn('android')
            .flatMap(({ projects = [] }) => projects)
            .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
            .filter((file) => existsSync(file))
            .map((file) => read(file));
        const finalIn = (variant) =>
            permissionsIn([manifestOf(variant), manifestOf('main'), ...ofLibraries]);
        expect(permissionsIn(ofLibraries)).toContain('INTERNET');
        expect(finalIn('release')).toEqual(['WRITE_EXTERNAL_STORAGE']);
        expect(finalIn('debug')).toContain('INTERNET');
    });

    it('keep the app out of Android backups', () => {
        expect(manifestOf('main')).toContain('android:allowBackup="false"');
    });

    it("keep Android's activity when the text size changes", () => {
        expect(manifestOf('main')).toMatch(/android:configChanges="[^"]*fontScale/);
    });

    it('ask on iOS only for photos, in words of our own', () => {
        const plist = read(project, 'ios/Kisscut/Info.plist');
        const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g)];
        expect(reasons.map(([, subject, firstWord]) => [subject, firstWord]).sort()).toEqual([
            // For finding Metro. A build phase of the dev client strips it from release builds.
            ['LocalNetwork', 'Expo'],
            ['PhotoLibrary', 'Kisscut'],
            ['PhotoLibraryAdd', 'Kisscut'],
        ]);
        expect(read(project, 'ios/Kisscut/Supporting/de.lproj/InfoPlist.strings')).toContain(
            'Fotos',
        );
    });
});
