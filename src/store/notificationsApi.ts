import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { i18n } from '@/i18n';
import {
  createNotificationScheduler,
  type NotificationScheduler,
} from '@/services/notifications/createNotificationScheduler';
import type { NotificationPermission, NotificationRequest } from '@/services/notifications/NotificationService';
import type { UserSession } from '@/services/UserSession';

import { baseApi, createQueryFn } from './baseApi';
import type { StoreContext } from './StoreContext';

const schedulers = new WeakMap<UserSession, NotificationScheduler>();

/** Does nothing once the session has closed. */
export function replaceNotifications(
  requests: NotificationRequest[],
): ThunkAction<Promise<void>, unknown, StoreContext, UnknownAction> {
  return async (_dispatch, _getState, { services, session }) => {
    if (!session) return;
    const scheduler = schedulers.get(session) ?? createNotificationScheduler(services.notifications, session.signal);
    schedulers.set(session, scheduler);
    await scheduler.replaceNotifications(requests, i18n.t('reminders.title'));
  };
}

export const { useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: ['notificationPermission'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getNotificationPermission: build.query<NotificationPermission, void>({
        queryFn: createQueryFn((_argument, { services }) => services.notifications.getPermission()),
        providesTags: ['notificationPermission'],
      }),
      requestNotificationPermission: build.mutation<NotificationPermission, void>({
        queryFn: createQueryFn(async (_argument, { services }) => {
          await services.notifications.saveChannel(i18n.t('reminders.title'));
          return services.notifications.requestPermission();
        }),
        invalidatesTags: ['notificationPermission'],
      }),
    }),
  });
