"""A beach: each wave swells, breaks, then recedes as foam."""

import numpy as np
from numpy.random import Generator

from sound_builder import dsp
from sound_builder.dsp import LOOP_SECONDS, Signal

WAVE_COUNT = 14


def synthesize_waves(rng: Generator) -> Signal:
    swell_envelope = dsp.create_silence()
    break_envelope = dsp.create_silence()
    foam_envelope = dsp.create_silence()
    for wave_index in range(WAVE_COUNT):
        start_seconds = (wave_index + rng.uniform(-0.15, 0.15)) * LOOP_SECONDS / WAVE_COUNT
        gain = rng.uniform(0.55, 1)
        pan = rng.uniform(-0.45, 0.45)
        swell_seconds = rng.uniform(2.6, 3.6)
        crest_seconds = start_seconds + swell_seconds
        swell = gain * create_envelope(swell_seconds, decay_seconds=1.5)
        breaker = gain * create_envelope(rng.uniform(0.8, 1.5), decay_seconds=1.5)
        foam = gain * create_envelope(2, decay_seconds=rng.uniform(1.6, 2.4))
        dsp.add_event(swell_envelope, swell, start_seconds, pan)
        dsp.add_event(break_envelope, breaker, crest_seconds - 0.8, pan)
        dsp.add_event(foam_envelope, foam, crest_seconds, -pan)

    turbulence = 0.6 + 0.8 * dsp.generate_modulation(rng, max_rate_hz=7)
    distant_surf = dsp.generate_noise(rng, {25: -20, 110: 0, 600: -7, 3000: -24, 12_000: -45})
    swell_noise = dsp.generate_noise(rng, {25: -20, 130: 0, 450: -4, 2000: -26, 9000: -55})
    break_noise = dsp.generate_noise(rng, {60: -20, 500: 0, 1400: -3, 5000: -16, 14_000: -34})
    foam_noise = dsp.generate_impulses(rng, 3000, {400: -30, 2600: 0, 6000: -2, 14_000: -16})
    surf: Signal = (
        0.16 * distant_surf
        + 0.8 * swell_noise * swell_envelope
        + turbulence * (break_noise * break_envelope + 0.3 * foam_noise * foam_envelope)
    )
    return surf


def create_envelope(attack_seconds: float, decay_seconds: float) -> Signal:
    """Return a smooth rise to 1, then an exponential decay with time constant `decay_seconds`."""
    attack = np.sin(np.pi / 2 * dsp.create_time_axis(attack_seconds) / attack_seconds) ** 2
    decay = np.exp(-dsp.create_time_axis(8 * decay_seconds) / decay_seconds)
    return np.concatenate([attack, decay])
