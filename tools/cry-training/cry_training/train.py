"""Trains the cry detector and exports it to the app."""

import argparse
import logging
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits

from cry_training.corpus import Corpus, load_corpus
from cry_training.examples import ExampleGenerator
from cry_training.export import export_model
from cry_training.network import TIME_STRIDE, CryDetector

BATCH_SIZE = 32
LEARNING_RATE = 5e-3
WEIGHT_DECAY = 0.05
LOG_INTERVAL = 250

logger = logging.getLogger(__name__)


def draw_batch(generator: ExampleGenerator) -> tuple[Tensor, Tensor]:
    inputs, labels = zip(*(generator.draw_example() for _ in range(BATCH_SIZE)), strict=True)
    return torch.from_numpy(np.stack(inputs)), torch.from_numpy(np.stack(labels)[:, ::TIME_STRIDE])


def train_model(corpus: Corpus, step_count: int, seed: int) -> CryDetector:
    torch.manual_seed(seed)
    generator = ExampleGenerator(corpus, np.random.default_rng(seed))
    model = CryDetector().to(memory_format=torch.channels_last)
    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, LEARNING_RATE, total_steps=step_count, pct_start=0.1
    )
    losses = []
    for step in range(1, step_count + 1):
        inputs, labels = draw_batch(generator)
        loss = binary_cross_entropy_with_logits(model(inputs), labels)
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        scheduler.step()
        losses.append(loss.item())
        if step % LOG_INTERVAL == 0:
            logger.info("step %d: loss %.4f", step, np.mean(losses[-LOG_INTERVAL:]))
    return model


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("--step-count", type=int, default=1500)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--exclude-sources", nargs="+", default=[], metavar="SOURCE")
    arguments = parser.parse_args()

    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    # One thread fixes the order of floating-point sums, so a seed reproduces its weights.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    corpus = load_corpus(arguments.corpus_directory, arguments.exclude_sources)
    export_model(train_model(corpus, arguments.step_count, arguments.seed))


if __name__ == "__main__":
    main()
