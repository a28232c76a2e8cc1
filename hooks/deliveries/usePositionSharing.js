import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createPositionPublisher, runBeforeSignOut } from "../../data/deliveries/drivers.js";
import { requireLocationAccess } from "../../utils/readPosition.js";
import { useClient } from "../useClient.js";
import { useDevice } from "../useDevice.js";
import { useIsOnline } from "../useIsOnline.js";
import {
  endDuty,
  markPublished,
  setSharingError,
  useDutyStore,
  useIsOnDuty,
} from "./useDutyStore.js";

function useTracking(isOnDuty, publisher) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const title = t("drivers.serviceTitle");
  const body = t("drivers.serviceBody");

  useEffect(() => {
    if (!isOnDuty) return undefined;
    let isCurrent = true;

    function onPosition(position) {
      return publisher
        .publishPosition(position)
        .then((didPublish) => didPublish && markPublished(), setSharingError);
    }

    const options = { title, body, onPosition, onError: setSharingError };
    requireLocationAccess(location)
      .then(() => isCurrent && location.requestNotificationPermission())
      .then(() => isCurrent && location.startTracking(options))
      .catch(endDuty);
    return () => {
      isCurrent = false;
      location.stopTracking();
    };
  }, [isOnDuty, publisher, location, title, body]);
}

/** Publishes the driver's position while on duty, and removes it off duty and on sign-out. */
export function usePositionSharing() {
  const client = useClient();
  const { location } = useDevice();
  const isOnline = useIsOnline();
  const isOnDuty = useIsOnDuty();
  const isRemovalPending = useDutyStore((state) => state.isRemovalPending);
  const publisher = useMemo(() => createPositionPublisher(client), [client]);

  useTracking(isOnDuty, publisher);

  useEffect(() => {
    if (!isRemovalPending || !isOnline) return;
    publisher
      .removePosition()
      .then(() => useDutyStore.setState({ isRemovalPending: false }), setSharingError);
  }, [isRemovalPending, isOnline, publisher]);

  useEffect(() => {
    if (!isOnDuty) return undefined;
    return runBeforeSignOut(client, async () => {
      useDutyStore.setState({ onDutyDriverId: null });
      // A rejection would block the sign-out. A position that remains shows its age.
      await Promise.allSettled([location.stopTracking(), publisher.removePosition()]);
    });
  }, [isOnDuty, client, location, publisher]);
}
