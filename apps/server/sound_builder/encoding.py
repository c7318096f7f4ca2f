"""Loudness normalization and AAC encoding. Requires ffmpeg on PATH."""

import subprocess
from pathlib import Path

import numpy as np
import pyloudnorm  # type: ignore[import-untyped]

from sound_builder.dsp import SAMPLE_RATE_HZ, Signal, convert_db_to_gain

TARGET_LOUDNESS_LUFS = -23
# Four loops of 128 s at this bit rate total less than 6 MB.
BIT_RATE = "84k"


def normalize_loudness(loop: Signal) -> Signal:
    loudness_lufs = pyloudnorm.Meter(SAMPLE_RATE_HZ).integrated_loudness(loop.T)
    return loop * convert_db_to_gain(TARGET_LOUDNESS_LUFS - loudness_lufs)


def encode_loop(loop: Signal, output_path: Path) -> None:
    peak = np.abs(loop).max()
    if peak >= 1:
        raise ValueError(f"peak amplitude of {output_path.name} must be below 1, got {peak:.2f}")
    subprocess.run(
        [
            *("ffmpeg", "-y", "-loglevel", "error"),
            *("-f", "f32le", "-ar", str(SAMPLE_RATE_HZ), "-ac", "2", "-i", "pipe:"),
            # With the default coder and bandwidth, quantization noise makes the rain 1 LU louder.
            *("-c:a", "aac", "-b:a", BIT_RATE, "-aac_coder", "fast", "-cutoff", "10500"),
            *("-bitexact", "-movflags", "+faststart"),
            output_path.resolve(),
        ],
        input=loop.T.astype("<f4").tobytes(),
        check=True,
    )
