/** Where things are in the phone projects. Paths are relative to the repository's root. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

/** @typedef {'android' | 'ios'} Platform */

/** @type {Platform[]} */
export const PLATFORMS = ['android', 'ios'];

export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_RES = `${ANDROID_MAIN}/res`;
export const LAUNCHER_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

export const IOS_APP = 'ios/MotorcycleWeatherRisk';
export const IOS_ICON = `${IOS_APP}/Images.xcassets/AppIcon.appiconset/AppIcon.png`;

/** @param {string} path */
export const readText = path => readFileSync(path, 'utf8');

/** @param {string} path */
export const readJson = path => JSON.parse(readText(path));

/**
 * Attributes become plain properties. Throws on malformed XML.
 * @param {string} xml
 */
export const parseXml = xml =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tag => ['uses-permission', 'color', 'exclude'].includes(tag),
  }).parse(xml, true);

/** The app's dependencies that carry native code, found without asking the autolinker. */
export function nativeDependencies() {
  return Object.keys(readJson('package.json').dependencies).filter(name => {
    const folder = `node_modules/${name}`;
    return (
      name !== 'react-native' &&
      (existsSync(`${folder}/android`) ||
        readdirSync(folder).some(file => file.endsWith('.podspec')))
    );
  });
}
