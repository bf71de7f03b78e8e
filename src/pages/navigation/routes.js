/**
 * @import { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
 * @import { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
 * @import { NativeStackScreenProps } from '@react-navigation/native-stack'
 * @import { Spot } from '../../utils/types'
 */

/**
 * @typedef {{
 *   Now: { windChill: boolean } | undefined,
 *   Route: undefined,
 *   Reminders: undefined,
 *   Settings: undefined,
 * }} TabRoutes
 *
 * @typedef {{
 *   Disclaimer: undefined,
 *   Bike: undefined,
 *   Tabs: NavigatorScreenParams<TabRoutes> | undefined,
 *   HourDetail: { spot: Spot, name: string, time: number, elsewhere: boolean },
 *   Place: undefined,
 *   RideHome: undefined,
 *   ReminderForm: { id?: string },
 *   HowWeDecide: undefined,
 *   SafetyNotice: undefined,
 * }} StackRoutes
 */

/** @template {keyof StackRoutes} Name @typedef {NativeStackScreenProps<StackRoutes, Name>} StackProps */

/**
 * @template {keyof TabRoutes} Name
 * @typedef {CompositeScreenProps<BottomTabScreenProps<TabRoutes, Name>, StackProps<'Tabs'>>} TabProps
 */

export {};
