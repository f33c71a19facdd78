import { createRoot } from 'react-dom/client';
import { muteNativeDriverWarning } from './muteNativeDriverWarning';
import Preview from './Preview';
import { startAutosave } from './simulator/autosave';
import { loadPreview } from './simulator/savedPreview';
import { createSimulator } from './simulator/simulator';
import { SimulatorContext } from './simulator/SimulatorContext';

muteNativeDriverWarning();

const simulator = createSimulator(loadPreview());
const discardSaved = startAutosave(simulator);
simulator.startTicking();

const handleReset = () => {
    discardSaved();
    window.location.reload();
};

createRoot(document.getElementById('preview') as HTMLElement).render(
    <SimulatorContext value={simulator}>
        <Preview onReset={handleReset} />
    </SimulatorContext>,
);
