"""Synthesize the app's sound loops."""

import argparse
from pathlib import Path

import numpy as np

from sound_builder.cafe import synthesize_cafe
from sound_builder.dsp import create_silence
from sound_builder.encoding import encode_loop, normalize_loudness
from sound_builder.forest import synthesize_forest
from sound_builder.rain import synthesize_rain
from sound_builder.waves import synthesize_waves

RANDOM_SEED = 1
SYNTHESIZERS = {
    "rain": synthesize_rain,
    "cafe": synthesize_cafe,
    "forest": synthesize_forest,
    "waves": synthesize_waves,
}


def build_sounds(output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for name, synthesize in SYNTHESIZERS.items():
        loop = normalize_loudness(synthesize(np.random.default_rng(RANDOM_SEED)))
        encode_loop(loop, output_directory / f"{name}.m4a")
    encode_loop(create_silence(), output_directory / "silence.m4a")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m sound_builder", description=__doc__)
    parser.add_argument("output_directory", type=Path)
    build_sounds(parser.parse_args().output_directory)
