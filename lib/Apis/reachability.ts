import {onlineManager} from '@tanstack/react-query';

// Online means that the phone has a connection and that Firestore answers over it.
let hasConnection = true;

export function reportConnection(isConnected: boolean) {
  hasConnection = isConnected;
  onlineManager.setOnline(isConnected);
}

export function reportBackend(hasAnswered: boolean) {
  onlineManager.setOnline(hasConnection && hasAnswered);
}
