/**
 * What each device adapter and its browser twin provide.
 *
 * @import { Cell } from '../../utils/types'
 * @import { Trigger } from '../../utils/reminders/plan'
 */

/**
 * @typedef {object} Environment
 * @property {{ forecastUrl?: string, searchUrl?: string, apiKey?: string, mapboxToken?: string, mapStyleUrl?: string }} settings
 * @property {string} pagePath The address that the browser's history entries keep.
 */

/**
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * @typedef {object} Locator
 * @property {() => Promise<Cell>} getCell Rejects with a `Problem`; never hangs.
 * @property {(onChange: () => void) => void} watchPermission For changes made with the app in front.
 * @property {(() => Promise<void>) | null} openSettings
 */

/**
 * @typedef {{ allowed: boolean, exact: boolean }} NotificationAccess
 *
 * @typedef {object} Scheduler
 * @property {boolean} worksWhenClosed
 * @property {() => Promise<NotificationAccess>} getAccess
 * @property {() => Promise<unknown>} requestAccess
 * @property {(onChange: () => void) => void} watchAccess For changes made with the app in front.
 * @property {() => Promise<string[]>} scheduledIds
 * @property {(trigger: Trigger, firstAt: number, access: NotificationAccess) => Promise<void>} set
 *   Replaces any trigger with the same id.
 * @property {(id: string) => Promise<void>} cancel
 * @property {(listener: () => void) => () => void} onPress
 * @property {(() => Promise<void>) | null} openSettings
 * @property {(() => Promise<void>) | null} openAlarmSettings
 */

export {};
