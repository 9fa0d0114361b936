CREATE TYPE notification_kind AS ENUM (
  'event_cancelled',
  'event_time_changed',
  'event_meeting_point_changed',
  'event_time_and_meeting_point_changed',
  'attendance_removed',
  'attendee_joined',
  'blocked_user_joined'
);

-- Holds no user-written text, so nothing hidden or deleted survives in a notification.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind notification_kind NOT NULL,
  event_id uuid REFERENCES events ON DELETE SET NULL,
  -- These two identify the event to the recipient once it is no longer visible.
  event_starts_at timestamptz(3) NOT NULL,
  event_time_zone text NOT NULL,
  -- The user who joined.
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  dispatched_at timestamptz(3),
  emailed_at timestamptz(3),
  delivered_at timestamptz(3),
  read_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);
CREATE INDEX notifications_event_index ON notifications (event_id);
CREATE INDEX notifications_outbox_index ON notifications (id) WHERE dispatched_at IS NULL;
-- Joining, leaving and joining again notifies once.
CREATE UNIQUE INDEX notifications_actor_index ON notifications (actor_id, event_id, user_id, kind)
WHERE actor_id IS NOT NULL;

-- A user without a row has the defaults in resources/notifications/preferences.ts.
CREATE TABLE notification_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  is_change_alert_enabled boolean NOT NULL,
  is_change_email_enabled boolean NOT NULL,
  is_join_alert_enabled boolean NOT NULL,
  -- Null turns reminders off.
  reminder_lead_min integer
);

-- A device belongs to a session, so signing out unregisters it.
CREATE TYPE device_platform AS ENUM ('ios', 'android');
CREATE TABLE devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL,
  platform device_platform NOT NULL
);

CREATE FUNCTION create_notification(
  recipient_id uuid, kind notification_kind, event events, actor_id uuid DEFAULT NULL
) RETURNS void LANGUAGE sql
BEGIN ATOMIC
  INSERT INTO notifications (user_id, kind, event_id, event_starts_at, event_time_zone, actor_id)
  VALUES (recipient_id, kind, event.id, event.starts_at, event.time_zone, actor_id)
  ON CONFLICT DO NOTHING;
END;

-- The remaining rules are triggers, because a moderator's plain UPDATE must follow them too.

CREATE FUNCTION notify_attendees() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  is_time_changed boolean :=
    (NEW.starts_at, NEW.duration_min) <> (OLD.starts_at, OLD.duration_min);
  is_meeting_point_changed boolean :=
    (NEW.meet_lat, NEW.meet_lng, NEW.meet_label) <> (OLD.meet_lat, OLD.meet_lng, OLD.meet_label);
  kind notification_kind := CASE
    WHEN NEW.cancelled_at IS NOT NULL THEN 'event_cancelled'
    WHEN is_time_changed AND is_meeting_point_changed THEN 'event_time_and_meeting_point_changed'
    WHEN is_time_changed THEN 'event_time_changed'
    WHEN is_meeting_point_changed THEN 'event_meeting_point_changed'
  END;
BEGIN
  IF kind IS NOT NULL AND is_event_active(OLD) THEN
    PERFORM create_notification(user_id, kind, NEW) FROM attendance WHERE event_id = NEW.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_attendees
AFTER UPDATE OF cancelled_at, hidden, starts_at, duration_min, meet_lat, meet_lng, meet_label
ON events FOR EACH ROW EXECUTE FUNCTION notify_attendees();

-- Attendees are told that a hidden event is cancelled, so it must stay cancelled if restored.
CREATE FUNCTION cancel_hidden_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF is_event_active(OLD) THEN
    NEW.cancelled_at := now();
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER cancel_hidden_event BEFORE UPDATE OF hidden ON events
FOR EACH ROW WHEN (NEW.hidden) EXECUTE FUNCTION cancel_hidden_event();

CREATE FUNCTION cancel_hosted_events(user_id uuid) RETURNS void LANGUAGE sql
BEGIN ATOMIC
  UPDATE events SET cancelled_at = now() WHERE host_id = user_id AND is_event_active(events);
END;

-- A hidden attendee is not counted, so others may have filled the event before the restore.
CREATE FUNCTION remove_excess_attendance(attendee_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  event events;
BEGIN
  FOR event IN
    SELECT * FROM events
    WHERE id IN (SELECT event_id FROM attendance WHERE user_id = attendee_id)
    ORDER BY id FOR NO KEY UPDATE
  LOOP
    IF event.capacity < (
      SELECT count(*) FROM attendance JOIN users ON users.id = attendance.user_id
      WHERE event_id = event.id AND users.is_active
    ) THEN
      DELETE FROM attendance WHERE event_id = event.id AND user_id = attendee_id;
      PERFORM create_notification(attendee_id, 'attendance_removed', event)
      WHERE is_event_active(event);
    END IF;
  END LOOP;
END $$;

CREATE FUNCTION moderate_user_events() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.hidden THEN
    PERFORM cancel_hosted_events(NEW.id);
  ELSE
    PERFORM remove_excess_attendance(NEW.id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER moderate_user_events AFTER UPDATE OF hidden ON users
FOR EACH ROW WHEN (NEW.hidden <> OLD.hidden) EXECUTE FUNCTION moderate_user_events();
