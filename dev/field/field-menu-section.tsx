import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/application/core/use-services';
import { requestLocationAccess } from '@/application/field/use-location-access';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import type { Sheet } from '@/ui/use-sheet';
import { loadDemoFieldCorners, SCENARIOS } from './scenarios';
import {
  computeWalkerPose,
  DEFAULT_SIMULATION,
  simulationStore,
  type Simulation,
} from './simulation';

export function FieldMenuSection({ sheet }: { sheet: Sheet }): ReactElement {
  const services = useServices();

  async function selectSimulation(simulation: Simulation | null): Promise<void> {
    simulationStore.setState({ simulation });
    await sheet.close();
    await requestLocationAccess(services);
  }

  async function startScenario(title: string): Promise<void> {
    const corners = await loadDemoFieldCorners(services.readGridFile);
    const startedAtMs = services.clock.now();
    const { simulation } = simulationStore.getState();
    const pose = computeWalkerPose(simulation ?? DEFAULT_SIMULATION, startedAtMs);
    await selectSimulation({
      ...DEFAULT_SIMULATION,
      startedAtMs,
      waypoints: [pose.point],
      ...SCENARIOS[title](corners, pose),
    });
  }

  return (
    <ListGroup title="Simulated position">
      {Object.keys(SCENARIOS).map((title) => (
        <ListRow key={title} title={title} onPress={() => startScenario(title)} />
      ))}
      {Platform.OS !== 'web' && (
        <ListRow title="Use the device's sensors" onPress={() => selectSimulation(null)} />
      )}
    </ListGroup>
  );
}
