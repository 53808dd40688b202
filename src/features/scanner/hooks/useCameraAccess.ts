import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';

import { addForegroundListener } from '@/services/appLifecycle';
import { useServices } from '@/services/AppServices';

export type CameraErrorStatus = 'undetermined' | 'denied' | 'unavailable';

interface CameraAccess {
  status: 'checking' | 'granted' | CameraErrorStatus;
  /** Requests the permission, opens the settings or clears the mount error, depending on `status`. */
  requestAccess: () => unknown;
  reportMountError: () => void;
}

/** Requests the camera permission while the system still prompts, and reads it again on return from the settings. */
export function useCameraAccess(): CameraAccess {
  const { openSystemSettings } = useServices();
  const [permission, requestPermission, getPermission] = useCameraPermissions();
  const [hasMountError, setHasMountError] = useState(false);
  const isUndetermined = permission?.status === PermissionStatus.UNDETERMINED;
  // Android reports an expired "Only this time" grant as denied, and still shows its prompt.
  const canPrompt = permission?.granted === false && permission.canAskAgain;

  useEffect(() => {
    if (canPrompt) void requestPermission();
  }, [canPrompt, requestPermission]);

  useEffect(() => addForegroundListener(() => void getPermission()), [getPermission]);

  function getStatus(): CameraAccess['status'] {
    if (!permission) return 'checking';
    if (permission.granted) return hasMountError ? 'unavailable' : 'granted';
    return isUndetermined ? 'undetermined' : 'denied';
  }

  function requestAccess(): unknown {
    if (permission?.granted) return setHasMountError(false);
    return isUndetermined ? requestPermission() : openSystemSettings();
  }

  return { status: getStatus(), requestAccess, reportMountError: () => setHasMountError(true) };
}
