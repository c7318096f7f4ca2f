"""Signal processing for loops.

Every operation on a loop is circular: filters and reverb use one FFT of the whole loop, and an
event that passes the last sample continues at the first. The loop point therefore needs no fade.
"""

from collections.abc import Mapping

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

SAMPLE_RATE_HZ = 32_000
# 128 s is exactly 4,000 AAC frames of 1,024 samples, so the encoder pads no frame.
LOOP_SECONDS = 128
LOOP_SAMPLE_COUNT = LOOP_SECONDS * SAMPLE_RATE_HZ

Signal = NDArray[np.floating]
"""Samples along the last axis. A stereo signal has the shape (2, sample count)."""

FrequencyResponse = Mapping[float, float]
"""Gain in dB by ascending frequency in Hz, interpolated on a logarithmic frequency axis."""


def create_silence() -> Signal:
    return np.zeros((2, LOOP_SAMPLE_COUNT))


def create_time_axis(duration_seconds: float) -> Signal:
    return np.arange(round(duration_seconds * SAMPLE_RATE_HZ)) / SAMPLE_RATE_HZ


def convert_db_to_gain(level_db: float) -> float:
    return float(10 ** (level_db / 20))


def scale_to_rms(signal: Signal, level_db: float) -> Signal:
    return signal * (convert_db_to_gain(level_db) / float(np.sqrt(np.mean(signal**2))))


def apply_filter(signal: Signal, response: FrequencyResponse) -> Signal:
    sample_count = signal.shape[-1]
    frequencies_hz = np.fft.rfftfreq(sample_count, 1 / SAMPLE_RATE_HZ).clip(min=1)
    gains_db = np.interp(np.log(frequencies_hz), np.log(list(response)), list(response.values()))
    return np.fft.irfft(np.fft.rfft(signal) * 10 ** (gains_db / 20), sample_count)


def generate_noise(rng: Generator, response: FrequencyResponse) -> Signal:
    """Return a stereo noise loop of unit RMS whose channels are partly correlated."""
    noise = rng.standard_normal((2, LOOP_SAMPLE_COUNT))
    return scale_to_rms(apply_filter(noise + 0.25 * noise[::-1], response), 0)


def generate_impulses(rng: Generator, rate_hz: float, response: FrequencyResponse) -> Signal:
    """Return a stereo loop of unit RMS with `rate_hz` random clicks a second in each channel."""
    impulses = create_silence()
    impulse_count = round(2 * rate_hz * LOOP_SECONDS)
    impulses.flat[rng.integers(impulses.size, size=impulse_count)] = rng.normal(size=impulse_count)
    return scale_to_rms(apply_filter(impulses, response), 0)


def generate_modulation(rng: Generator, max_rate_hz: float) -> Signal:
    """Return a random mono loop that spans 0 to 1 and has no component above `max_rate_hz`."""
    bin_count = round(max_rate_hz * LOOP_SECONDS)
    spectrum = np.exp(2j * np.pi * rng.random(bin_count)) * np.linspace(1, 0, bin_count)
    curve = np.fft.irfft(spectrum, LOOP_SAMPLE_COUNT)
    return (curve - float(curve.min())) / float(np.ptp(curve))


def generate_sweep(frequencies_hz: Signal) -> Signal:
    """Return a sine whose frequency at each sample is given by `frequencies_hz`."""
    sweep: Signal = np.sin(2 * np.pi * np.cumsum(frequencies_hz) / SAMPLE_RATE_HZ)
    return sweep


def add_event(loop: Signal, event: Signal, start_seconds: float, pan: float) -> None:
    """Mix the mono `event` into the stereo `loop`. `pan` runs from -1 (left) to 1 (right)."""
    indices = (round(start_seconds * SAMPLE_RATE_HZ) + np.arange(event.size)) % LOOP_SAMPLE_COUNT
    angle = (pan + 1) * np.pi / 4
    loop[0, indices] += event * np.cos(angle)
    loop[1, indices] += event * np.sin(angle)


def apply_reverb(rng: Generator, loop: Signal, rt60_seconds: float, wet_db: float) -> Signal:
    times = create_time_axis(rt60_seconds)
    decaying_noise = rng.standard_normal((2, times.size)) * 10 ** (-3 * times / rt60_seconds)
    tail = apply_filter(decaying_noise, {2000: 0, 12_000: -14}) * (times > 0.012)
    tail *= convert_db_to_gain(wet_db) / np.linalg.norm(tail, axis=1, keepdims=True)
    return loop + np.fft.irfft(np.fft.rfft(loop) * np.fft.rfft(tail, LOOP_SAMPLE_COUNT))
