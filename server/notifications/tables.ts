export interface NotificationTables {
  notifications: {
    userId: string;
    sequence: number;
    teamId: string;
    kind: 'assigned' | 'joinApproved' | 'joinDenied';
    message: string;
    partId: string | null;
    createdAt: string;
  };
}
