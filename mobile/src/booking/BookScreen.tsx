import type { Service } from '@hypno/contract/booking/services';
import { Redirect, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIdentity } from '@/api/identity';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { FreeTimes } from './FreeTimes';
import { NeedsConnection } from './NeedsConnection';
import { useOfferedServices } from './queries';
import { Review } from './Review';
import { ServiceList } from './ServiceList';
import { peopleInWords } from './wording';

/** Service, then time, then review. A suggested session arrives with the first two chosen. */
export function BookScreen(): ReactNode {
  const { profile } = useIdentity();
  const suggested = useLocalSearchParams<{ serviceId?: string; start?: string }>();
  const services = useOfferedServices();
  const [serviceId, setServiceId] = useState(suggested.serviceId);
  const [start, setStart] = useState(Date.parse(suggested.start ?? '') ? suggested.start : undefined);
  const [reviewing, setReviewing] = useState(start !== undefined);
  const [lostSlot, setLostSlot] = useState<string>();
  const service = services.data?.find(({ id }) => id === serviceId);

  const stepBack = useCallback((): boolean => {
    if (!service) goBack('/sessions');
    else if (reviewing) setReviewing(false);
    else setServiceId(undefined);
    setLostSlot(undefined);
    return true;
  }, [service, reviewing]);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android')
        return BackHandler.addEventListener('hardwareBackPress', stepBack).remove;
    }, [stepBack]),
  );

  if (!profile) return <Redirect href="/" />;
  if (!service) {
    const pick = ({ id }: Service): void => {
      setServiceId(id);
      setReviewing(false);
    };
    return (
      <Screen
        title="Book a session"
        subtitle={peopleInWords(profile.practitionerName, profile.hasGuardian && profile.name)}
        onBack={stepBack}
      >
        <NeedsConnection doing="Booking" />
        <QueryState query={services}>
          {(offered) => (
            <ServiceList
              services={offered}
              onPick={pick}
              advice={`Send ${profile.practitionerName} a message to ask about a session.`}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  if (reviewing && start) {
    const chooseAgain = (message: string): void => {
      setLostSlot(message);
      setReviewing(false);
    };
    return (
      <Review profile={profile} service={service} start={start} onBack={stepBack} onSlotLost={chooseAgain} />
    );
  }

  return (
    <Screen title="Choose a time" subtitle={`${service.name} · ${service.durationMin} min`} onBack={stepBack}>
      {lostSlot !== undefined && (
        <Notice tone="danger" title={lostSlot} message="Nothing was charged. Please choose another time." />
      )}
      <FreeTimes
        serviceId={service.id}
        clientProfileId={profile.id}
        near={start}
        advice={`Send ${profile.practitionerName} a message to find a time.`}
        onPick={(slot) => {
          setStart(slot.start);
          setReviewing(true);
        }}
      />
    </Screen>
  );
}
