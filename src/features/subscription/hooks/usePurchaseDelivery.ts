import { useEffect, useRef } from 'react';

import { addResumeListener } from '@/services/appLifecycle';
import { useServices } from '@/services/AppServices';
import { useAccount, useAppDispatch } from '@/store/hooks';
import { useDeliverPurchaseMutation } from '@/store/subscriptionApi';
import { runSync } from '@/store/syncThunks';

/** Posts the purchases that the server may lack, and syncs when Pro changes so that the read-only pets follow. */
export function usePurchaseDelivery(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { isPro } = useAccount();
  const [deliverPurchase] = useDeliverPurchaseMutation();
  const wasProRef = useRef(isPro);

  useEffect(() => {
    async function deliverUnfinishedPurchase(): Promise<void> {
      // An unreachable store is asked again on the next foreground or reconnect.
      const entitlement = await billing.getEntitlement().catch(() => null);
      if (entitlement && !entitlement.isFinished) await deliverPurchase(entitlement.purchase);
    }

    void deliverUnfinishedPurchase();
    const listenerRemovers = [
      billing.addPurchaseListener(deliverPurchase),
      addResumeListener(deliverUnfinishedPurchase),
    ];
    return () => listenerRemovers.forEach((removeListener) => removeListener());
  }, [billing, deliverPurchase]);

  useEffect(() => {
    if (wasProRef.current !== isPro) void dispatch(runSync());
    wasProRef.current = isPro;
  }, [dispatch, isPro]);
}
