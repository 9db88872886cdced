"""Trains an ensemble of teachers, distils it into two students, and exports those to the app."""

import argparse
import logging
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from copy import deepcopy
from functools import cache, partial
from itertools import count
from pathlib import Path

import numpy as np
import torch

from cry_training.corpus import CRY_CATEGORY, Corpus, load_corpus
from cry_training.export import export_ensemble
from cry_training.fitting import fit_model
from cry_training.network import CryDetector, fuse_model
from cry_training.synthetic_corpus import create_synthetic_corpus

TEACHER_COUNT = 8
STUDENT_COUNT = 2
CORE_COUNT = 4


def configure_process(thread_count: int) -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    # A fixed count fixes the order of floating-point sums, so a seed reproduces its weights.
    torch.set_num_threads(thread_count)
    torch.set_flush_denormal(True)


@cache
def prepare_corpus(corpus_directory: Path, excluded_sources: tuple[str, ...], seed: int) -> Corpus:
    corpus = load_corpus(corpus_directory, excluded_sources)
    return corpus | create_synthetic_corpus(np.random.default_rng(seed), corpus[CRY_CATEGORY])


def get_corpus(arguments: argparse.Namespace) -> Corpus:
    sources = tuple(arguments.exclude_sources)
    return prepare_corpus(arguments.corpus_directory, sources, arguments.seed)


def fit_in_process(
    arguments: argparse.Namespace, teachers: Sequence[CryDetector], model: CryDetector, seed: int
) -> CryDetector:
    step_count = arguments.student_steps if teachers else arguments.teacher_steps
    return fit_model(model, seed, get_corpus(arguments), step_count, teachers)


def fit_models(
    arguments: argparse.Namespace, models: list[CryDetector], teachers: Sequence[CryDetector] = ()
) -> list[CryDetector]:
    # Forked processes inherit the cached corpus, which would take minutes to pickle.
    get_corpus(arguments)
    seeds = count(arguments.seed + len(teachers))
    initializer = partial(configure_process, max(CORE_COUNT // len(models), 1))
    with ProcessPoolExecutor(CORE_COUNT, initializer=initializer) as executor:
        return list(executor.map(partial(fit_in_process, arguments, teachers), models, seeds))


def load_or_fit_teachers(arguments: argparse.Namespace) -> list[CryDetector]:
    torch.manual_seed(arguments.seed)
    teachers = [CryDetector() for _ in range(TEACHER_COUNT)]
    checkpoint_path = arguments.teacher_checkpoint
    if checkpoint_path and checkpoint_path.exists():
        torch.nn.ModuleList(teachers).eval().load_state_dict(torch.load(checkpoint_path))
        return teachers
    teachers = fit_models(arguments, teachers)
    if checkpoint_path:
        torch.save(torch.nn.ModuleList(teachers).state_dict(), checkpoint_path)
    return teachers


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("--teacher-steps", type=int, default=3000)
    parser.add_argument("--student-steps", type=int, default=2500)
    parser.add_argument("--seed", type=int, default=1, help="seed of the first network")
    parser.add_argument("--exclude-sources", nargs="+", default=[], metavar="SOURCE")
    parser.add_argument(
        "--teacher-checkpoint",
        type=Path,
        help="file to load the teachers from if it exists, and to save them to otherwise",
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    configure_process(thread_count=1)
    teachers = load_or_fit_teachers(arguments)
    students = deepcopy(teachers[:STUDENT_COUNT])
    export_ensemble(fit_models(arguments, students, [fuse_model(model) for model in teachers]))


if __name__ == "__main__":
    main()
