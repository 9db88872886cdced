import torch
from torch.nn.functional import one_hot

from cry_training.losses import (
    compute_distillation_losses,
    compute_frame_losses,
    compute_label_losses,
)
from cry_training.sound_classes import Label


def build_logits(*predicted_labels):
    return 5.0 * one_hot(torch.tensor(predicted_labels), len(Label))


def test_taking_a_cat_for_a_cry_costs_more_than_taking_it_for_a_siren():
    logits = build_logits(Label.CRY, Label.SIREN, Label.CAT)

    losses = compute_label_losses(logits, torch.full([3], Label.CAT), torch.zeros(3, 63))

    assert losses[0] > losses[1] > losses[2]


def test_a_negative_has_no_frame_loss():
    assert compute_frame_losses(torch.full([1, 63], 5.0), torch.zeros(1, 63)) == 0


def test_a_student_that_matches_its_teachers_has_no_gradient():
    logits = build_logits(Label.CRY, Label.CAT).requires_grad_()

    compute_distillation_losses(logits, logits.detach()).sum().backward()

    assert logits.grad.abs().max() < 1e-6
