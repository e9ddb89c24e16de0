import type { Access } from '../permissionAccess';

export interface ScheduledAlert {
  /** In milliseconds. */
  at: number;
  title: string;
  body: string;
}

export interface NotificationsAdapter {
  access(): Promise<Access>;
  /** Creates or renames Android's channel, which must exist before the prompt and before any alert. */
  nameChannel(name: string): Promise<void>;
  requestAccess(): Promise<boolean>;
  /** Replaces whatever was scheduled before. */
  schedule(alerts: ScheduledAlert[]): Promise<void>;
  pushToken(): Promise<string>;
  /** Tells Apple or Google to deliver no more pushes. */
  dropPushToken(): Promise<void>;
  /** Includes the tap that started the app. Returns the function that stops watching. */
  watchTaps(onTap: () => void): () => void;
}
